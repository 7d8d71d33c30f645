<resources>
    <color name="coral">#FF7F50</color>
</resources>
