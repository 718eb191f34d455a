<resources>
    <string name="app_name">Fulmara</string>
</resources>
