<resources>
    <color name="background">#FAFAFA</color>
    <color name="brand">#FF8A3C</color>
    <color name="brand_text">#C2410C</color>
</resources>
