from cloche.schemas.tabs import ExpectedTab
from cloche.schemas.tickets import TicketWriteRequest


class PrintCheckRequest(TicketWriteRequest):
    expected_tab: ExpectedTab
    is_by_seat: bool = False
