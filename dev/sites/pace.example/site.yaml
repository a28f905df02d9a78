name: Pace
tagline: Running shoes and advice on using them.
color: "#1d4ed8"
feed:
  interest: Running
  format: rss
