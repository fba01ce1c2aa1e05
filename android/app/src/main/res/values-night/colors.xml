<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0A1230</color>
    <color name="surface">#16224D</color>
    <color name="text">#F2F5FF</color>
    <color name="text_secondary">#AAB7E0</color>
    <color name="text_accent">#FFB52E</color>
    <color name="hill">#2F4185</color>
</resources>
