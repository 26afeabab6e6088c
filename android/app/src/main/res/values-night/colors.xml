<resources>
    <color name="background">#121212</color>
    <color name="brand_text">#FFA366</color>
</resources>
