<resources>
    <color name="accent">#14695F</color>
    <color name="background">#FFFFFF</color>
    <color name="launcher_background">#A5E3DA</color>
</resources>
