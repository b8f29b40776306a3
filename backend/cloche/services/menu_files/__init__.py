"""Import of the menu from CSV or XLSX (sheets, then rows, then importer), and its CSV export."""
