<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#EBF0FB</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#101A3C</color>
    <color name="text_secondary">#4A5782</color>
    <color name="text_accent">#1E3178</color>
    <color name="hill">#C5D1F0</color>
    <color name="sun">#FFB52E</color>
</resources>
