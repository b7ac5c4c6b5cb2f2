<resources>
    <!-- Overrides ExoPlayer's icon in the playback notification. -->
    <item name="exo_notification_small_icon" type="drawable">@drawable/ic_notification</item>
</resources>
