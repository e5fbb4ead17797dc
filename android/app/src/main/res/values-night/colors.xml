<resources>
    <color name="accent">#7FD8CB</color>
    <color name="background">#0A1C22</color>
</resources>
