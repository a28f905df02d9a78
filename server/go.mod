module querent

go 1.26.0
