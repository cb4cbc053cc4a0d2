from uuid import uuid4

from keyday.record_types import FILE_TYPES, RECORD_TYPES


class Device:
    """A signed-in client of the API. `send_*` methods return the response; the rest require 2xx."""

    def __init__(self, client, token):
        self.client = client
        self.token = token

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    def send_push(self, **body):
        return self.send_request("POST", "/sync/push", json={"batchId": str(uuid4()), **body})

    def send_raw_push(self, content):
        headers = {"Content-Type": "application/json"}
        return self.send_request("POST", "/sync/push", content=content, headers=headers)

    def send_pull(self, since=None):
        return self.send_request("POST", "/sync/pull", params={"since": since} if since else None)

    def send_upload(self, record_type, record, content):
        files = {"file": ("upload", content)}
        return self.send_request("PUT", get_file_path(record_type, record), files=files)

    def send_download(self, record_type, record):
        return self.send_request("GET", get_file_path(record_type, record))

    def send_share(self, project, **body):
        return self.send_request("POST", "/shares", json={"projectId": project["id"], **body})

    def push_batch(self, **body):
        response = self.send_push(**body)
        assert response.status_code == 200, response.text

    def pull_page(self, since=None):
        return self.send_pull(since).raise_for_status().json()

    def pull_all(self, since=None):
        result = self.pull_page(since)
        while result["hasMore"]:
            page = self.pull_page(result["cursor"])
            result = page | {name: result[name] + page[name] for name in RECORD_TYPES}
        return result

    def pull_record(self, record):
        pulled = self.pull_all()
        [match] = [
            row for name in RECORD_TYPES for row in pulled[name] if row["id"] == record["id"]
        ]
        return match

    def is_deleted(self, record):
        return self.pull_record(record)["deleted"]

    def upload_file(self, record_type, record, content):
        self.send_upload(record_type, record, content).raise_for_status()

    def create_share(self, project, **body):
        return self.send_share(project, **body).raise_for_status().json()

    def list_shares(self, project):
        response = self.send_request("GET", f"/projects/{project['id']}/shares")
        return response.raise_for_status().json()


def get_file_path(record_type, record):
    return f"/{FILE_TYPES[record_type].path_segment}/{record['id']}"


def get_error(response):
    return response.status_code, response.json()["errorCode"]
