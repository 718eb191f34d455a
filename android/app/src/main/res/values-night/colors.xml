<resources>
    <color name="background">#0B1222</color>
    <color name="primary">#93ABFF</color>
</resources>
