<resources>
    <color name="navy">#010062</color>
    <color name="lime">#C7FF70</color>
    <color name="page">#FAFAFA</color>
</resources>
