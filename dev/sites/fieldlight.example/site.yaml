name: Fieldlight
tagline: The science of what you see when you look up.
color: "#4338ca"
feed:
  interest: Science
  format: rss
