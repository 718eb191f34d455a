<resources>
    <string name="alert_channel_name">Alertas</string>
    <string name="message_channel_name">Mensajes</string>
</resources>
