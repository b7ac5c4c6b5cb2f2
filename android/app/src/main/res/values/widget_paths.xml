<!-- Vector outlines that the icons and the picker image share. -->
<resources>
    <string name="widget_star_path" translatable="false">M12.0,2.9 L14.9,8.8 L21.4,9.7 L16.8,14.3 L17.8,20.8 L12.0,17.8 L6.2,20.8 L7.2,14.3 L2.6,9.7 L9.1,8.8 Z</string>
    <string name="widget_heart_path" translatable="false">M12,20.6 C8.4,17.6 2.6,13.6 2.6,8.9 C2.6,5.9 4.9,3.9 7.5,3.9 C9.4,3.9 11,4.9 12,6.5 C13,4.9 14.6,3.9 16.5,3.9 C19.1,3.9 21.4,5.9 21.4,8.9 C21.4,13.6 15.6,17.6 12,20.6 Z</string>
    <string name="widget_artwork_path" translatable="false">M6,0 H54 A6,6 0 0 1 60,6 V54 A6,6 0 0 1 54,60 H6 A6,6 0 0 1 0,54 V6 A6,6 0 0 1 6,0 Z</string>
    <string name="widget_note_path" translatable="false">M30,18 L40,21 V25.5 L32.4,23.2 V37 A5.2,5.2 0 1 1 30,32.6 Z</string>
</resources>
