"""Business logic. Services own the transactions."""
