<resources>
    <string name="app_name">Kithline</string>
</resources>
