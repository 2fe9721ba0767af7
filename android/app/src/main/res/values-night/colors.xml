<resources>
    <color name="page">#0B0B24</color>
</resources>
