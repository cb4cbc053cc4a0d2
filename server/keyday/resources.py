from sqlalchemy.orm import sessionmaker

from keyday.database import create_database_engine
from keyday.notifier import Notifier
from keyday.repositories.media import MediaStore
from keyday.settings import Settings


class Resources:
    """The connections of one process, passed to every service.

    A service opens its transaction with `resources.database.begin()`. The connection returns to
    the pool before the service does, so no request holds one while it waits for a thread.
    """

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self.database = sessionmaker(self.engine, expire_on_commit=False)
        # For a single read, where BEGIN and COMMIT would triple the round trips.
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.media = MediaStore(settings.media_directory)
        self.notifier = Notifier(settings)

    def close(self) -> None:
        self.notifier.close()
        self.engine.dispose()
