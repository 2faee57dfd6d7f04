<resources>
    <color name="page">#f4f4f5</color>
    <color name="lime">#bcdc64</color>
    <color name="violet_ink">#5454a9</color>
</resources>
