"""OAuth and data clients for Oura, WHOOP and Polar."""
