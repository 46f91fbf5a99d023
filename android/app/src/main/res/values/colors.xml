<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#1344FF</color>
</resources>
