name: Mend It
tagline: Clear repair guides for the things you already own.
color: "#0f766e"
feed:
  interest: DIY
  format: rss
