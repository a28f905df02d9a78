name: Leafwise
tagline: Houseplant care without guesswork.
color: "#15803d"
feed:
  interest: Plants
  format: atom
