from keyday.record_types import RECORD_TYPES
from keyday_dev import builders
from keyday_dev.builders import build_creation, build_deletion, build_record, get_timestamp

FILE_CONTENTS = {
    "photos": builders.build_jpeg(color="red"),
    "floorPlans": builders.build_jpeg(color="white"),
    "documentExports": builders.PDF_CONTENT,
}


class Inspection:
    """One record of every type that a device creates."""

    def __init__(self, **project_fields):
        self.project = builders.build_project(**project_fields)
        self.room = builders.build_room(self.project)
        self.defect = builders.build_defect(self.room)
        self.photo = builders.build_photo(self.defect)
        self.export = builders.build_export(self.project)
        in_project = {"projectId": self.project["id"], "createdAt": get_timestamp(0)}
        self.visit = build_record(**in_project, visitDate="2025-05-01")
        self.visit_result = build_record(defectId=self.defect["id"], visitId=self.visit["id"])
        self.records = {
            "projects": self.project,
            "rooms": self.room,
            "visits": self.visit,
            "defects": self.defect,
            "photos": self.photo,
            "visitResults": self.visit_result,
            "floorPlans": build_record(**in_project, width=40, height=30),
            "meterReadings": build_record(
                **in_project, kind="gas", serialNumber="007", reading=0.318
            ),
            "handoverItems": build_record(**in_project, name="Keys", quantity=3),
            "signatures": build_record(
                projectId=self.project["id"],
                documentType="certificate",
                party="client",
                strokes=[[[0.1, 0.2], [0.3, 0.4]]],
                signedAt=get_timestamp(0),
            ),
            "documentExports": self.export,
            "savedDefects": build_record(categoryId="doors", text="Loose handle", severity="minor"),
            "companyProfiles": build_record(name="Inspection company"),
        }

    def sync(self, device):
        device.push_batch(**{name: [build_creation(row)] for name, row in self.records.items()})
        for record_type, content in FILE_CONTENTS.items():
            device.upload_file(record_type, self.records[record_type], content)
        return self

    def build_project_deletion(self):
        """Returns the batch that deletes the project and each of its descendants."""
        return {
            name: [build_deletion(record)]
            for name, record in self.records.items()
            if name == "projects" or RECORD_TYPES[name].parent
        }

    def build_defect_deletion(self, minute=1):
        return {
            name: [build_deletion(self.records[name], minute)]
            for name in ("photos", "visitResults", "defects")
        }
