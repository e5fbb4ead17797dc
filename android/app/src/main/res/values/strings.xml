<resources>
    <string name="app_name">GocTom</string>
</resources>
