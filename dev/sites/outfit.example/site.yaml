name: Outfit
tagline: Well-made goods for every day.
color: "#a21caf"
