name: Trail Notes
tagline: Routes, gear and skills for days outside.
color: "#b45309"
feed:
  interest: Hiking
  format: rss
