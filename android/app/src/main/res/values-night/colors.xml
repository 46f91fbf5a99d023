<resources>
    <color name="background">#171A21</color>
    <color name="accent">#3560FF</color>
</resources>
