"""Data access. Every query on an account's data filters by its owner."""
