name: Wingspan
tagline: Birds and other wildlife, near and far.
color: "#0e7490"
feed:
  interest: Nature
  format: atom
