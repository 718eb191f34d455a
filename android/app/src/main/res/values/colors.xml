<resources>
    <color name="brand_background">#101A33</color>
    <color name="background">#F4F6FA</color>
    <color name="primary">#2447D6</color>
</resources>
