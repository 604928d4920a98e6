"""A stand-in that speaks the Oura, WHOOP and Polar protocols on their real paths."""
