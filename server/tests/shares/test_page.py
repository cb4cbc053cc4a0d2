import re
from urllib.parse import urljoin

import pytest
from markupsafe import Markup

from keyday.limits import UNKNOWN_SHARES_PER_ADDRESS
from keyday_dev.builders import build_creation, build_defect, build_edit


@pytest.fixture
def open_page(client, phone, inspection):
    """Shares the inspection in its current state, and requests its page."""
    return lambda **options: client.get(
        f"/s/{phone.create_share(inspection.project)['id']}", **options
    )


def get_visible_text(response):
    return Markup(response.text.partition("<body>")[2]).striptags()


def download_first_document(client, page):
    link = re.search(r'href="([^"]*document-exports[^"]*)"', page.text).group(1)
    return client.get(urljoin(str(page.url), link))


def test_page_shows_the_title_and_the_date(open_page):
    assert "Flat 12 Inspected on 1 March 2025" in get_visible_text(open_page())


def test_page_counts_defects_by_severity(inspection, phone, open_page):
    defects = [build_defect(inspection.room, severity="critical") for _ in range(2)]
    phone.push_batch(defects=[build_creation(defect) for defect in defects])

    assert "2 Critical 0 Major 1 Minor" in get_visible_text(open_page())


def test_page_links_to_the_app(client, share):
    assert f'href="keyday://shares/{share["id"]}"' in client.get(f"/s/{share['id']}").text


def test_page_links_to_the_pdf(client, open_page):
    assert download_first_document(client, open_page()).content.startswith(b"%PDF-")


def test_file_name_stays_text_in_the_download_header(client, inspection, phone, open_page):
    phone.push_batch(documentExports=[build_edit(inspection.export, fileName='../a"\r\nb.pdf')])

    response = download_first_document(client, open_page())

    assert response.headers["Content-Disposition"] == 'attachment; filename="_a___b.pdf"'


def test_html_in_the_title_stays_text(inspection, phone, open_page):
    title = "<script>alert(1)</script> {{ 7 * 7 }}"
    phone.push_batch(projects=[build_edit(inspection.project, title=title)])

    assert title in get_visible_text(open_page())


def test_page_may_load_nothing_from_elsewhere(open_page):
    assert open_page().headers["Content-Security-Policy"].startswith("default-src 'none';")


def test_page_is_not_indexed(open_page):
    assert open_page().headers["X-Robots-Tag"] == "noindex, nofollow"


def test_page_follows_the_browser_language(open_page):
    page = open_page(headers={"Accept-Language": "kk-KZ,ru-RU;q=0.9,en;q=0.8"})

    assert "Дата осмотра: 1 марта 2025" in get_visible_text(page)


def test_language_link_overrides_the_browser_language(open_page):
    page = open_page(headers={"Accept-Language": "ru"}, params={"lang": "en"})

    assert "Open in Keyday" in get_visible_text(page)


@pytest.mark.parametrize(
    ("user_agent", "is_opened"),
    [
        ("Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile Safari/604.1", True),
        ("TelegramBot (like TwitterBot)", False),
        ("WhatsApp/2.24.1 A", False),
        ("facebookexternalhit/1.1", False),
    ],
)
def test_link_preview_does_not_count_as_an_opening(
    inspection, phone, open_page, user_agent, is_opened
):
    open_page(headers={"User-Agent": user_agent})

    assert bool(phone.list_shares(inspection.project)[0]["openedAt"]) == is_opened


def test_page_of_an_invalid_code_says_so(client):
    assert "This code is no longer valid" in get_visible_text(client.get("/s/000000000000"))


def test_rate_limited_page_says_so(client):
    for _ in range(UNKNOWN_SHARES_PER_ADDRESS.max_count):
        client.get("/s/000000000000")

    assert "Too many attempts" in get_visible_text(client.get("/s/000000000000"))
