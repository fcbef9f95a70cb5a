<resources>
    <color name="window_background">#181C1A</color>
    <color name="accent">#04D484</color>
</resources>
