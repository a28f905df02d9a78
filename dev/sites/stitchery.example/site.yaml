name: Stitchery
tagline: A tailoring workshop that shares what it knows.
color: "#be185d"
