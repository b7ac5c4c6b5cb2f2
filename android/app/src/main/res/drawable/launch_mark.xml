<?xml version="1.0" encoding="utf-8"?>
<!-- The path of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="240"
    android:viewportHeight="240">
    <group
        android:translateX="70"
        android:translateY="70">
        <path
            android:fillColor="@color/star"
            android:fillType="evenOdd"
            android:pathData="M44.9,6.75Q50,-3 55.1,6.75L65.49,26.59Q67.34,30.13 71.28,30.8L93.37,34.55Q104.21,36.39 96.52,44.25L80.85,60.26Q78.06,63.12 78.64,67.07L81.9,89.23Q83.5,100.11 73.65,95.23L53.58,85.28Q50,83.5 46.42,85.28L26.35,95.23Q16.5,100.11 18.1,89.23L21.36,67.07Q21.94,63.12 19.15,60.26L3.48,44.25Q-4.21,36.39 6.63,34.55L28.72,30.8Q32.66,30.13 34.51,26.59ZM34.5,49a3.5,3.5 0 0 1 7,0v10a3.5,3.5 0 0 1 -7,0ZM46.5,41a3.5,3.5 0 0 1 7,0v26a3.5,3.5 0 0 1 -7,0ZM58.5,46a3.5,3.5 0 0 1 7,0v16a3.5,3.5 0 0 1 -7,0Z" />
    </group>
</vector>
