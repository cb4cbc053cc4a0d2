from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(resources):
    """Yields a list that receives the SQL of each executed statement, once per parameter set."""
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, executemany):
        statements.extend([statement] * (len(parameters) if isinstance(parameters, list) else 1))

    event.listen(resources.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(resources.engine, "before_cursor_execute", record_statement)
