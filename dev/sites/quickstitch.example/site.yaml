name: Quick Stitch
tagline: Clothing and luggage repairs by the station.
color: "#475569"
