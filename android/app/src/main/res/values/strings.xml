<resources>
    <string name="app_name" translatable="false">Fulmara</string>
    <string name="alert_channel_name">Alerts</string>
    <string name="message_channel_name">Messages</string>
</resources>
