<resources>
    <string name="app_name">Tallypot</string>
</resources>
