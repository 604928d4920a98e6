<!-- The values of src/theme/tokens.js. -->
<resources>
    <color name="accent">#2563EB</color>
    <color name="background">#F3F4F6</color>
    <color name="brand">#0F766E</color>
    <color name="brand_dark">#064E48</color>
</resources>
