<resources>
    <color name="window_background">#FFF8EA</color>
    <color name="accent">#2E66C4</color>
    <color name="bootsplash_background">#8fd8f4</color>
</resources>
