from sqlalchemy import event


def count_queries(engine, function):
    """Call `function` and return the number of SQL statements that `engine` executed meanwhile."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        function()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
