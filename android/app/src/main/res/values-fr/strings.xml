<resources>
    <string name="alert_channel_name">Alertes</string>
    <string name="message_channel_name">Messages</string>
</resources>
