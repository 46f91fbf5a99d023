<resources>
    <string name="app_name">Dexday</string>
</resources>
