"""Runs the real server for development, tests and benchmarks. The server never imports it."""
