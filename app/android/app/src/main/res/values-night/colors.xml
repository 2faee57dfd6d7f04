<resources>
    <color name="page">#16181b</color>
    <color name="lime">#bcdc64</color>
    <color name="violet_ink">#a3a3f4</color>
</resources>
