name: Cadence
tagline: Songs, their stories and how to play them.
color: "#7e22ce"
feed:
  interest: Music
  format: json
