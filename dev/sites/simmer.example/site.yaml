name: Simmer
tagline: Everyday cooking, with the reasons why.
color: "#c2410c"
feed:
  interest: Cooking
  format: json
