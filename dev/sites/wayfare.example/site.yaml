name: Wayfare
tagline: Short trips, planned well.
color: "#0369a1"
feed:
  interest: Travel
  format: atom
