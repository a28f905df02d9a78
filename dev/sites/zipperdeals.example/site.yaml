name: Zipper Deals
tagline: Best zipper fix deals.
color: "#b91c1c"
