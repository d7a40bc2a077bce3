"""An httpx handler that answers in the shapes that 정보나루 documents."""

from dataclasses import dataclass, field

import httpx

from tests.books.factories import create_isbn

API_KEY = "0123456789abcdef-test-key"


def create_doc(number=1, **overrides):
    fields = {
        "no": number,
        "ranking": str(number),
        "bookname": f"시험 도서 {number} ",
        "authors": "지은이: 김시험",
        "publisher": "시험출판사",
        "publication_year": "2024",
        "isbn13": create_isbn(number),
        "vol": "",
        "bookImageURL": "",
        "loan_count": "233,599",
    }
    return fields | overrides


def create_json_error(code, message="오류"):
    return httpx.Response(200, json={"response": {"errCode": code, "error": message}})


def create_xml_error(code, message="오류"):
    declaration = '<?xml version="1.0" encoding="UTF-8" standalone="no"?>'
    body = f"<response><errCode>{code}</errCode><error><![CDATA[{message}]]></error></response>"
    return httpx.Response(200, text=declaration + body)


@dataclass
class FakeProvider:
    docs: list = field(default_factory=lambda: [create_doc()])
    holder_codes: list = field(default_factory=list)
    max_page_size: int = 200
    # Receives the query parameters. A response that it returns replaces the normal one.
    intercept: object = lambda parameters: None
    requests: list = field(default_factory=list)

    def handle_request(self, request):
        parameters = dict(request.url.params)
        self.requests.append(parameters)
        if response := self.intercept(parameters):
            return response
        if parameters["authKey"] != API_KEY:
            return create_xml_error("authErr")

        if request.url.path == "/api/loanItemSrch":
            list_name, items = "docs", [{"doc": doc} for doc in self.docs]
        else:
            assert request.url.path == "/api/libSrchByBook"
            list_name, items = "libs", [{"lib": {"libCode": code}} for code in self.holder_codes]
        page_size = min(int(parameters["pageSize"]), self.max_page_size)
        page = items[(int(parameters["pageNo"]) - 1) * page_size :][:page_size]
        counts = {"numFound": len(items), "resultNum": len(page)}
        return httpx.Response(
            200, json={"response": {"request": parameters, **counts, list_name: page}}
        )

    def get_checked_isbns(self):
        return [parameters["isbn"] for parameters in self.requests if "isbn" in parameters]
