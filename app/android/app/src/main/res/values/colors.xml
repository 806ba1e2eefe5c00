<!-- From src/constants/theme.ts. -->
<resources>
    <color name="brand">#FF7B00</color>
    <color name="accent">#534AB7</color>
    <color name="page">#F0F2F6</color>
</resources>
