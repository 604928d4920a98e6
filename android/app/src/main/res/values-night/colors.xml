<resources>
    <color name="accent">#60A5FA</color>
    <color name="background">#111827</color>
</resources>
