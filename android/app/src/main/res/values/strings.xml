<resources>
    <string name="app_name">Gốc Tôm</string>
</resources>
